<resources>
    <!-- The outline in web/public/icon.svg, on a grid of 108. -->
    <string name="bell_path" translatable="false">M48 30h12a3 3 0 0 1 0 6h-3v4.2A23 23 0 0 1 77 63H31a23 23 0 0 1 20-22.8V36h-3a3 3 0 0 1 0-6zM29 67h50a4 4 0 0 1 0 8H29a4 4 0 0 1 0-8z</string>
</resources>
