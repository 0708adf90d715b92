<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
  <!-- The files directory holds the database, the images, the exports and MMKV. -->
  <device-transfer>
    <include domain="file" path="." />
  </device-transfer>
</data-extraction-rules>
