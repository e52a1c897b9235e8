<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Lemon Chickpea Orzo | The Narrow Kitchen</title>
    <script type="application/ld+json">
      {
        "@context": "https://schema.org",
        "@type": "Recipe",
        "name": "Lemon Chickpea Orzo",
        "image": "/pages/orzo.jpg",
        "recipeYield": "4 servings",
        "recipeIngredient": [
          "2 tablespoons olive oil",
          "3 cloves garlic, sliced",
          "1 1/2 cups orzo",
          "3 cups vegetable stock",
          "1 (15 oz) can chickpeas, drained",
          "4 oz baby spinach",
          "1 lemon, zested and juiced",
          "1/2 cup crumbled feta"
        ],
        "recipeInstructions": [
          {
            "@type": "HowToStep",
            "text": "Warm the olive oil in a wide pan over medium heat and cook the garlic for 1 minute."
          },
          { "@type": "HowToStep", "text": "Add the orzo and stir for 2 minutes, until it smells toasty." },
          {
            "@type": "HowToStep",
            "text": "Pour in the stock, add the chickpeas and simmer 10–12 min, stirring often."
          },
          {
            "@type": "HowToStep",
            "text": "Fold in the spinach, lemon zest and lemon juice, then scatter the feta on top."
          }
        ]
      }
    </script>
  </head>
  <body>
    <article>
      <h1>Lemon Chickpea Orzo</h1>
      <img src="/pages/orzo.jpg" alt="A pan of orzo with chickpeas, spinach and lemon" width="600" height="400" />
      <p>
        The winter we moved into the flat above the bicycle shop, the oven was delivered to the wrong town. It stayed
        there for eleven weeks. We had one burner, one wide pan and a window that would not quite close, and I have
        never eaten better.
      </p>
      <p>
        Our neighbour across the landing kept a lemon tree in her bathroom, where the light was best. Every Friday she
        left one lemon on our doormat without a word, and every Friday I tried to deserve it. There was a pudding that
        never set. There was a soup that we do not discuss.
      </p>
      <h2>Why this one stayed</h2>
      <p>
        In the seventh week I came home late, found half a box of orzo behind the kettle and could not face boiling a
        pot of water for it. It went straight into the pan. The starch that would have gone down the drain turned into a
        sauce, and we ate it standing up, in our coats.
      </p>
      <p>
        I have since made it in three other kitchens and once on a ferry. Readers have written to say that it survives
        toddlers, night shifts and being carried to work in a jam jar. One of you proposed over it, which is more than I
        would ask of any weeknight dinner.
      </p>
      <h2>Before you start</h2>
      <p>
        Use the widest pan you own, and keep the spoon moving along the bottom, because orzo sticks the moment you look
        away. Take it off the heat while it still seems a little loose. It thickens on the way to the table.
      </p>
      <p>If you enjoy this, sign up for the Friday letter, in which the oven finally arrives.</p>
      <h2>Ingredients</h2>
      <ul>
        <li>2 tablespoons olive oil</li>
        <li>3 cloves garlic, sliced</li>
        <li>1 1/2 cups orzo</li>
        <li>3 cups vegetable stock</li>
        <li>1 (15 oz) can chickpeas, drained</li>
        <li>4 oz baby spinach</li>
        <li>1 lemon, zested and juiced</li>
        <li>1/2 cup crumbled feta</li>
      </ul>
      <h2>Method</h2>
      <ol>
        <li>Warm the olive oil in a wide pan over medium heat and cook the garlic for 1 minute.</li>
        <li>Add the orzo and stir for 2 minutes, until it smells toasty.</li>
        <li>Pour in the stock, add the chickpeas and simmer 10–12 min, stirring often.</li>
        <li>Fold in the spinach, lemon zest and lemon juice, then scatter the feta on top.</li>
      </ol>
    </article>
  </body>
</html>
