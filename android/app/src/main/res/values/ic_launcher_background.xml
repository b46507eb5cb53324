<resources>
    <color name="ic_launcher_background">#0E1514</color>
</resources>
