<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group android:translateX="26" android:translateY="26">
        <path
            android:fillColor="#FFCC00"
            android:fillType="evenOdd"
            android:pathData="M0 24a24 24 0 1 0 48 0a24 24 0 1 0 -48 0ZM18.44 3.23A21.5 21.5 0 0 1 29.56 3.23L28.40 7.58A17 17 0 0 0 19.60 7.58ZM39.20 8.80A21.5 21.5 0 0 1 44.77 18.44L40.42 19.60A17 17 0 0 0 36.02 11.98ZM44.77 29.56A21.5 21.5 0 0 1 39.20 39.20L36.02 36.02A17 17 0 0 0 40.42 28.40ZM29.56 44.77A21.5 21.5 0 0 1 18.44 44.77L19.60 40.42A17 17 0 0 0 28.40 40.42ZM8.80 39.20A21.5 21.5 0 0 1 3.23 29.56L7.58 28.40A17 17 0 0 0 11.98 36.02ZM3.23 18.44A21.5 21.5 0 0 1 8.80 8.80L11.98 11.98A17 17 0 0 0 7.58 19.60ZM9.5 24a14.5 14.5 0 1 0 29 0a14.5 14.5 0 1 0 -29 0ZM11 24a13 13 0 1 0 26 0a13 13 0 1 0 -26 0ZM24 15L30 24L24 33L18 24Z" />
    </group>
</vector>
