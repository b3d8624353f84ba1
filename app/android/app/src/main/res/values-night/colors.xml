<resources>
    <color name="accent">#3FB9F2</color>
</resources>
