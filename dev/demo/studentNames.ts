import { compareText } from '@/core/text';

// prettier-ignore
const FIRST_GROUP_NAMES = [
  'Alonso Ruiz, Marta', 'Álvarez Peña, Hugo', 'Benali, Yasmin', 'Castro Gil, Daniel',
  'Díaz Soler, Noa', 'Esteban Mora, Iker', 'Ferrer Vidal, Carla', 'García Luna, Mateo',
  'Ibáñez Roca, Vera', 'Lin, Wei', 'Muñoz Sáez, Leo', 'Núñez Pardo, Alba',
  'Ortega Cano, Bruno', 'Pascual Rey, Inés', 'Popescu, Andrei', 'Quintero Mesa, Sara',
  'Ramos Bravo, Adrián', 'Reyes Molina, Lucía', 'Rodríguez de la Fuente, María José', 'Rubio Nieto, Pablo',
  'Sánchez Prieto, Elena', 'Serrano Vega, Marcos', 'Soto Lara, Irene', 'Torres Marín, Gael',
  'Urrutia Lago, Ane', 'Vázquez Ríos, Martín', 'Vidal Crespo, Julia', 'Zamora Gallego, Nico',
];

// prettier-ignore
const SURNAMES = [
  'Aguilar', 'Blanco', 'Cabrera', 'Calvo', 'Delgado', 'Domínguez', 'Escudero', 'Flores', 'Fuentes',
  'Garrido', 'Herrera', 'Hidalgo', 'Iglesias', 'Jiménez', 'León', 'Lozano', 'Márquez', 'Medina',
  'Montero', 'Navarro', 'Ortiz', 'Parra', 'Pastor', 'Romero', 'Santana', 'Suárez', 'Varela', 'Velasco', 'Yáñez',
];

// prettier-ignore
const GIVEN_NAMES = [
  'Aitana', 'Álex', 'Amira', 'Biel', 'Candela', 'Darío', 'Emma', 'Eric', 'Fátima', 'Guillermo', 'Jimena',
  'Jorge', 'Laia', 'Lucas', 'Manuela', 'Mario', 'Nerea', 'Omar', 'Paula', 'Rodrigo', 'Sofía', 'Unai', 'Valeria',
];

/** Invented names in list order, different for each `groupIndex`. */
export function listDemoStudentNames(groupIndex: number): string[] {
  if (groupIndex === 0) return FIRST_GROUP_NAMES;
  return SURNAMES.slice(groupIndex - 1)
    .map((surname, index) => {
      const secondSurname = SURNAMES[(index * 7 + groupIndex * 5) % SURNAMES.length];
      return `${surname} ${secondSurname}, ${GIVEN_NAMES[(index * 5 + groupIndex * 3) % GIVEN_NAMES.length]}`;
    })
    .sort(compareText);
}
