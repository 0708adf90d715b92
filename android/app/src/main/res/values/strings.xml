<resources>
  <string name="app_name">Stundensiegel</string>
</resources>