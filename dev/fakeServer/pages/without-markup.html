<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Aunt Nell's Soda Bread</title>
  </head>
  <body>
    <article>
      <h1>Aunt Nell's Soda Bread</h1>
      <p>
        This comes from the back of a seed catalogue, where my aunt wrote down anything that she meant to keep. She
        baked it whenever a car turned into the lane, and the lane was long enough that the loaf was usually in the oven
        before the visitors were in the door.
      </p>
      <p>Serves 8</p>
      <h2>Ingredients</h2>
      <ul>
        <li>4 cups all-purpose flour</li>
        <li>1 teaspoon baking soda</li>
        <li>1 teaspoon salt</li>
        <li>1 3/4 cups buttermilk</li>
      </ul>
      <h2>Method</h2>
      <ol>
        <li>Heat the oven to 425°F.</li>
        <li>Whisk the flour, baking soda and salt in a large bowl.</li>
        <li>Stir in the buttermilk, pat the dough into a round and cut a deep cross in the top.</li>
        <li>Bake for 35 minutes, until the base sounds hollow.</li>
      </ol>
    </article>
  </body>
</html>
