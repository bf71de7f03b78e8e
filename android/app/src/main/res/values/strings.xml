<resources>
  <string name="app_name">Moto Weather</string>
</resources>
