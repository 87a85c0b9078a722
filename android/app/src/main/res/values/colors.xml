<resources>
  <color name="splashscreen_background">#1F5FD6</color>
  <color name="iconBackground">#1F5FD6</color>
  <color name="colorPrimary">#1F5FD6</color>
</resources>