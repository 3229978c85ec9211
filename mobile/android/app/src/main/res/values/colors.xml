<resources>
    <color name="accent">#00707A</color>
    <color name="background">#FFFFFF</color>
</resources>
