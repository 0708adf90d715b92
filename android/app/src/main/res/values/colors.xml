<resources>
  <color name="header">#183D72</color>
  <color name="primary">#183D72</color>
</resources>
