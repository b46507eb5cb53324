<resources>
    <color name="background">#0E1514</color>
    <color name="primary">#7FD7C9</color>
</resources>
