<resources>
    <color name="navy">#1F3A89</color>
    <color name="accent">#F1C74B</color>
</resources>
