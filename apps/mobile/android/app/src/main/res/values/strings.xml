<resources>
    <string name="app_name">Kotoha</string>
</resources>
