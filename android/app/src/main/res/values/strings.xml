<resources>
    <string name="app_name">Surimono</string>
</resources>
