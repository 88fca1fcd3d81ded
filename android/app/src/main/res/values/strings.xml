<resources>
    <string name="app_name">Afterword</string>
</resources>
