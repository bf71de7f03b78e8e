<resources>
  <color name="ground">#000000</color>
  <color name="tint">#8DBBFF</color>
  <bool name="ground_is_light">false</bool>
</resources>
