<resources>
    <color name="primary">#0B6A99</color>
    <color name="background">#F8FAFC</color>
</resources>
