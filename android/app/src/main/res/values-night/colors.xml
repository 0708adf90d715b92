<resources>
  <color name="primary">#5CC3FF</color>
</resources>
