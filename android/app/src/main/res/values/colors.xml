<resources>
    <color name="background">#150730</color>
    <color name="accent">#FFD24A</color>
    <color name="launcher_background">#3A1585</color>
</resources>
