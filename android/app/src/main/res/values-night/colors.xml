<resources>
  <color name="splashscreen_background">#161B24</color>
</resources>