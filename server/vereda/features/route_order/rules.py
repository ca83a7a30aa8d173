"""Shortens an open path with OR-Tools. An order is a list of indexes into the positions."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import combinations, pairwise

from ortools.constraint_solver import pywrapcp
from ortools.constraint_solver.routing_enums_pb2 import FirstSolutionStrategy

from vereda.geometry import HasPosition, compute_distance_m

# Local search stops at a local optimum, so it runs from several different first solutions.
FIRST_SOLUTION_STRATEGIES = (
    FirstSolutionStrategy.PATH_CHEAPEST_ARC,
    FirstSolutionStrategy.LOCAL_CHEAPEST_INSERTION,
    FirstSolutionStrategy.SAVINGS,
)
SEARCH_TIME_LIMIT_MS = 300

DistanceMatrix = list[list[float]]


@dataclass(frozen=True)
class OptimizedPath:
    order: list[int]
    distance_m: float
    original_distance_m: float


def optimize_path(positions: Sequence[HasPosition]) -> OptimizedPath:
    """Return an order that starts at index 0 and is never longer than the given order."""
    distances = _build_distance_matrix(positions)
    original_order = list(range(len(positions)))
    # The original order comes first, so it wins a tie.
    candidates = [original_order]
    for strategy in FIRST_SOLUTION_STRATEGIES:
        if order := _search_order(distances, strategy):
            candidates.append(order)
    best_order = min(candidates, key=lambda order: _sum_distances(distances, order))
    return OptimizedPath(
        order=best_order,
        distance_m=_sum_distances(distances, best_order),
        original_distance_m=_sum_distances(distances, original_order),
    )


def _build_distance_matrix(positions: Sequence[HasPosition]) -> DistanceMatrix:
    distances = [[0.0] * len(positions) for _ in positions]
    for origin, destination in combinations(range(len(positions)), 2):
        distance_m = compute_distance_m(positions[origin], positions[destination])
        distances[origin][destination] = distances[destination][origin] = distance_m
    return distances


def _sum_distances(distances: DistanceMatrix, order: Sequence[int]) -> float:
    return sum(distances[origin][destination] for origin, destination in pairwise(order))


def _search_order(distances: DistanceMatrix, strategy: int) -> list[int] | None:
    """Return the best order found within the time limit, or None if there is none."""
    # The solver builds a closed tour with integer costs. A free return to node 0 makes it open.
    costs = [[0, *map(round, row[1:])] for row in distances]
    vehicle_count, start_node = 1, 0
    manager = pywrapcp.RoutingIndexManager(len(costs), vehicle_count, start_node)
    model = pywrapcp.RoutingModel(manager)
    model.SetArcCostEvaluatorOfAllVehicles(model.RegisterTransitMatrix(costs))
    parameters = pywrapcp.DefaultRoutingSearchParameters()
    parameters.first_solution_strategy = strategy
    parameters.time_limit.FromMilliseconds(SEARCH_TIME_LIMIT_MS)
    solution = model.SolveWithParameters(parameters)
    if solution is None:
        return None
    order = []
    index = model.Start(0)
    while not model.IsEnd(index):
        order.append(manager.IndexToNode(index))
        index = solution.Value(model.NextVar(index))
    return order
