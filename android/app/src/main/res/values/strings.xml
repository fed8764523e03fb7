<resources>
    <string name="app_name">Spruceline</string>
</resources>
