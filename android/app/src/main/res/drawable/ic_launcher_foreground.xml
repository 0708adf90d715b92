<!-- The paths of assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <path
    android:fillColor="#FFFFFF"
    android:pathData="M39 31h26a4 4 0 0 1 4 4v36a4 4 0 0 1-4 4H39a4 4 0 0 1-4-4V35a4 4 0 0 1 4-4z" />
  <path
    android:strokeColor="#B9CAE0"
    android:strokeWidth="2.4"
    android:strokeLineCap="round"
    android:pathData="M41.5 39h21M41.5 45h14" />
  <path
    android:strokeColor="#183D72"
    android:strokeWidth="1.9"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:pathData="M40 65c2-6 3.5-11 5-11c2 0-0.5 10 1.5 10c1.5 0 2-4.5 3.3-4.5c1.2 0 0.7 3 2.7 3" />
  <path
    android:fillColor="#1AAEFF"
    android:strokeColor="#183D72"
    android:strokeWidth="2"
    android:pathData="M66 55a11.5 11.5 0 1 1 0 23a11.5 11.5 0 1 1 0-23z" />
  <path
    android:strokeColor="#FFFFFF"
    android:strokeWidth="2.6"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:pathData="M61 66.8l3.6 3.6l6.6-7.6" />
</vector>
