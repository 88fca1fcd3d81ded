<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#80FFFFFF"
        android:pathData="M2.72 18.85 21.79 18.14Q22.37 18.11 22.27 18.69L21.82 21.02Q21.73 21.47 21.28 21.5L2.21 22.21Q1.63 22.24 1.73 21.66L2.18 19.33Q2.27 18.88 2.72 18.85Z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M7.85 11.43V10.18H15.44V11.43ZM18.62 15.6 20.36 16.22V16.8H14.06V16.22L15.99 15.62L10.95 3.43H11.59L6.86 15.62L8.7 16.22V16.8H3.64V16.22L5.39 15.62L11.14 1.44H12.65Z" />
</vector>
