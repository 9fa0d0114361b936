<resources>
    <string name="app_name">Pramble</string>
</resources>
