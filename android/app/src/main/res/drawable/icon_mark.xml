<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <path android:pathData="M40.5,41.5 a13.5,13.5 0 1 0 27,0 a13.5,13.5 0 1 0 -27,0 z M48.4,41.5 a5.6,13.5 0 1 0 11.2,0 a5.6,13.5 0 1 0 -11.2,0 z M40.5,41.5 h27" android:strokeColor="#FFFFFF" android:strokeWidth="2.6" />
    <path android:pathData="M50,54 h8 c0,5 1,8.5 4.5,8.5 h5.5 a6,6 0 0 1 6,6 v2.5 a1.5,1.5 0 0 1 -1.5,1.5 h-37 a1.5,1.5 0 0 1 -1.5,-1.5 v-2.5 a6,6 0 0 1 6,-6 h5.5 c3.5,0 4.5,-3.5 4.5,-8.5 z M38.5,75 h31 a1.75,1.75 0 0 1 0,3.5 h-31 a1.75,1.75 0 0 1 0,-3.5 z" android:fillColor="#FFFFFF" />
</vector>
