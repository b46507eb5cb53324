<resources>
    <string name="app_name">Tactwell</string>
</resources>
