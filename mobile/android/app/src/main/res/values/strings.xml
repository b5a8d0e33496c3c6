<resources>
    <string name="app_name">Shiftworth</string>
</resources>
