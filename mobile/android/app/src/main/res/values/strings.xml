<resources>
    <string name="app_name">Spokeway</string>
</resources>
