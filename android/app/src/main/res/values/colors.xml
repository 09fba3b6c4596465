<resources>
    <color name="page">#f8fafc</color>
    <color name="action">#003470</color>
    <color name="icon_ground">#1e293b</color>
</resources>
