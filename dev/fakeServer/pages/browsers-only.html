<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Smashed Cucumber Salad | Cold Plates</title>
    <script type="application/ld+json">
      {
        "@context": "https://schema.org",
        "@type": "Recipe",
        "name": "Smashed Cucumber Salad",
        "recipeYield": "Serves 2",
        "recipeIngredient": [
          "2 cucumbers",
          "1/2 teaspoon salt",
          "2 tablespoons rice vinegar",
          "1 tablespoon soy sauce",
          "1 teaspoon sugar",
          "1 clove garlic, grated"
        ],
        "recipeInstructions": [
          {
            "@type": "HowToStep",
            "text": "Split the cucumbers with a rolling pin, tear them into chunks and toss with the salt."
          },
          { "@type": "HowToStep", "text": "Drain in a colander for 15 minutes." },
          {
            "@type": "HowToStep",
            "text": "Stir the vinegar, soy sauce, sugar and garlic together and pour over the cucumbers."
          }
        ]
      }
    </script>
  </head>
  <body>
    <article>
      <h1>Smashed Cucumber Salad</h1>
      <p>Rough edges hold more dressing than neat slices do.</p>
      <h2>Ingredients</h2>
      <ul>
        <li>2 cucumbers</li>
        <li>1/2 teaspoon salt</li>
        <li>2 tablespoons rice vinegar</li>
        <li>1 tablespoon soy sauce</li>
        <li>1 teaspoon sugar</li>
        <li>1 clove garlic, grated</li>
      </ul>
      <h2>Method</h2>
      <ol>
        <li>Split the cucumbers with a rolling pin, tear them into chunks and toss with the salt.</li>
        <li>Drain in a colander for 15 minutes.</li>
        <li>Stir the vinegar, soy sauce, sugar and garlic together and pour over the cucumbers.</li>
      </ol>
    </article>
  </body>
</html>
