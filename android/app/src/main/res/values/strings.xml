<resources>
    <string name="app_name">Moonquill</string>
</resources>
