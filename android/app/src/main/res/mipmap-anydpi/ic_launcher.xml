<!-- Android 7 has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="@color/primary" android:pathData="M4,54a50,50 0 1,1 100,0a50,50 0 1,1 -100,0z" />
    <group android:pivotX="54" android:pivotY="54" android:scaleX="1.2" android:scaleY="1.2">
        <path android:fillColor="@color/on_primary" android:pathData="@string/logo_path" />
    </group>
</vector>
