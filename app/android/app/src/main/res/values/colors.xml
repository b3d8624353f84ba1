<resources>
    <color name="sky">#3FB9F2</color>
    <color name="accent">#086C9E</color>
</resources>
