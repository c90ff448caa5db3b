<resources>
  <color name="accent">#2F68EE</color>
  <color name="background">#0A0D14</color>
</resources>
