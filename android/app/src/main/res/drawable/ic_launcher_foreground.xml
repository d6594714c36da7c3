<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="144"
  android:viewportHeight="144">
  <group android:translateX="24" android:translateY="24">
    <path
      android:fillColor="#07230B"
      android:fillType="evenOdd"
      android:pathData="M48,15c-15,0 -26.5,11.4 -26.5,26.2c0,16.7 17.7,32.6 24,38.3a3.7,3.7 0 0 0 5,0c6.3,-5.7 24,-21.6 24,-38.3C74.5,26.4 63,15 48,15z M42,27.5h12a2.5,2.5 0 0 1 2.5,2.5v7a2.5,2.5 0 0 1 -2.5,2.5h-4.2v3.7H63a1.8,1.8 0 0 1 0,3.6h-2.7V55a1.8,1.8 0 0 1 -3.6,0v-8.2H39.3V55a1.8,1.8 0 0 1 -3.6,0v-8.2H33a1.8,1.8 0 0 1 0,-3.6h13.2v-3.7H42a2.5,2.5 0 0 1 -2.5,-2.5v-7a2.5,2.5 0 0 1 2.5,-2.5z" />
  </group>
</vector>
