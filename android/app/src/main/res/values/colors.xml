<resources>
    <color name="background">#F6FAF8</color>
    <color name="primary">#00695F</color>
</resources>
