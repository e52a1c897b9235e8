export const STOCKS = [
  { names: 'stock | broth | brodo | caldo', mayContain: 'chicken, beef, celery, onion, wheat' },
  {
    names: `bouillon | boullion | bullion | bouillon cube | stock cube | stock powder | bouillon powder | oxo | vegeta |
      maggi cube | seasoning cube`,
    parent: 'stock',
    mayContain: 'soy',
  },
  { names: 'bone broth, consomme', parent: 'stock', contains: 'meat' },
  {
    names: '* stock | * broth | * bone broth | * consomme',
    nominalParent: 'stock',
    bases: `chicken, beef, vegetable, veal, turkey, lamb, pork, ham, duck, fish, shrimp, lobster, seafood, shellfish,
      mushroom`,
    mayContain: 'celery, onion, wheat',
  },
  {
    names: '* bouillon | * bouillon cube | * stock cube | * stock powder | * stock pot | * bouillon powder | * base',
    nominalParent: 'bouillon',
    bases: 'chicken, beef, vegetable, fish, lamb, pork, mushroom',
    mayContain: 'celery, onion, wheat, soy',
  },
  { names: 'bovril', contains: 'beef, yeast', mayContain: 'barley, wheat, celery' },
  { names: 'dashi | hondashi | dashi powder', nominalParent: 'stock', contains: 'bonito, kombu' },
  { names: '* dashi', nominalParent: 'dashi', bases: 'kombu, shiitake, mushroom' },
  { names: 'fumet', nominalParent: 'stock', contains: 'fish', mayContain: 'wine, celery' },
  { names: 'court bouillon', nominalParent: 'stock', mayContain: 'wine, celery' },
  { names: 'clam juice | clam broth', contains: 'clam' },
  { names: 'soup', mayContain: 'celery, wheat, milk, chicken', isDish: true },
  {
    names: 'cream of * soup | cream of *',
    nominalParent: 'soup',
    bases: 'mushroom, chicken, celery, tomato, potato, broccoli, asparagus, onion',
    contains: 'cream, wheat',
    mayContain: 'soy',
    isDish: true,
  },
  { names: 'onion soup mix', nominalParent: 'soup', contains: 'onion', mayContain: 'soy, wheat, beef' },
]
