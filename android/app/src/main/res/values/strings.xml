<resources>
    <string name="app_name">Game Classifieds</string>
</resources>
