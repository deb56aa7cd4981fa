<resources>
    <string name="app_name">Lexleaf</string>
</resources>
