<resources>
  <color name="accent">#7ED684</color>
  <color name="background">#000000</color>
</resources>
