<resources>
    <color name="accent">#3AD04B</color>
    <color name="canvas">#000000</color>
</resources>
