<resources>
    <string name="app_name">Axleport</string>
</resources>
