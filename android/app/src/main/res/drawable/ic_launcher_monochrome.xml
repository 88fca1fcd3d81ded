<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#66FFFFFF"
        android:pathData="M35.44 67.7 73.58 66.29Q74.74 66.22 74.54 67.38L73.65 72.05Q73.46 72.94 72.56 73.01L34.42 74.42Q33.26 74.48 33.46 73.33L34.35 68.66Q34.54 67.76 35.44 67.7Z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M45.7 52.87V50.35H60.88V52.87ZM67.24 61.2 70.72 62.43V63.6H58.12V62.43L61.98 61.24L51.9 36.85H53.18L43.73 61.24L47.41 62.43V63.6H37.28V62.43L40.78 61.24L52.28 32.88H55.29Z" />
</vector>
