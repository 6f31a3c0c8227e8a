<resources>
    <color name="background">@color/ink</color>
    <color name="accent">#7DD3FC</color>
</resources>
