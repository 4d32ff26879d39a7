<resources>
    <color name="background">#150730</color>
    <color name="accent">#FFD24A</color>
</resources>
