<resources>
    <!-- From packages/design/src/tokens.ts. -->
    <color name="ink">#101418</color>
    <color name="amber">#FBBF24</color>
    <color name="background">#F3F6F8</color>
    <color name="accent">#0369A1</color>
</resources>
