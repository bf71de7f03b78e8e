<resources>
  <color name="ground">#F1F2F5</color>
  <color name="tint">#0040B0</color>
  <bool name="ground_is_light">true</bool>
</resources>
