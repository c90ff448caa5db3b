<resources>
  <color name="accent">#2559D6</color>
  <color name="background">#F1F3F7</color>
</resources>
