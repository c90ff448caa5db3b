<resources>
  <string name="app_name" translatable="false">Jukepin</string>
</resources>
