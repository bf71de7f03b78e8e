<resources>
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <!-- Also the launch screen's colour. -->
    <item name="android:windowBackground">@color/ground</item>
    <item name="android:statusBarColor">@color/ground</item>
    <item name="android:windowLightStatusBar">@bool/ground_is_light</item>
    <!-- Text cursors and selection handles, which are otherwise a green that could pass for GO. -->
    <item name="colorAccent">@color/tint</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
  </style>
</resources>
