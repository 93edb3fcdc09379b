<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="24dp" android:height="24dp" android:viewportWidth="96" android:viewportHeight="96">
    <path android:pathData="M30,74 L48,22 L66,74" android:strokeColor="@android:color/white" android:strokeWidth="9" android:strokeLineCap="round" android:strokeLineJoin="round" />
    <path android:pathData="M18,56 H78 M18,46 V66 M78,46 V66" android:strokeColor="@color/accent" android:strokeWidth="8" android:strokeLineCap="round" />
</vector>
