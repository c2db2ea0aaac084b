<resources>
    <string name="app_name">GameClassifieds</string>
</resources>
