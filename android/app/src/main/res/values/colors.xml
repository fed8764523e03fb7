<resources>
    <color name="brand">#08820E</color>
    <color name="accent">#07750D</color>
    <color name="canvas">#FFFFFF</color>
</resources>
