<!-- Notifee loads this drawable by name. Android uses only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="1.9" android:scaleY="1.9">
        <path android:fillColor="@android:color/white" android:pathData="@string/logo_path" />
    </group>
</vector>
