<resources>
    <string name="app_name">Feltnight</string>
</resources>
