<resources>
  <color name="accent">#1B7230</color>
  <color name="background">#FFFFFF</color>
  <color name="brand">#62C268</color>
</resources>
