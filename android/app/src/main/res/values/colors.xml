<resources>
  <color name="splashscreen_background">#FFFFFF</color>
  <color name="iconBackground">#2747C7</color>
  <color name="colorPrimary">#2747C7</color>
</resources>