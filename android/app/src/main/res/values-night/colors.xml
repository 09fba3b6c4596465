<resources>
    <color name="page">#0b1220</color>
    <color name="action">#8fbcff</color>
</resources>
